import {createContext} from 'react';
import type {SessionController} from '../sync/session/sessionController';
import type {SyncEngine} from '../sync/syncEngine';

export const SessionContext = createContext<SessionController | null>(null);
SessionContext.displayName = 'SessionContext';

export const SyncContext = createContext<SyncEngine | null>(null);
SyncContext.displayName = 'SyncContext';
