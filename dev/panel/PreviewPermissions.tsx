import {useEffect, useState, type ReactElement} from 'react';
import type {NotificationPermission} from '../../src/lib/reminders/reminders';
import type {PreviewServices} from '../previewServices';
import {HEALTH_PERMISSIONS} from '../standIns/healthStore';
import {PanelChoice} from './PanelControls';

/** Stands in for the system's permission dialogs, which a phone shows by itself. */
export function PreviewPermissions({services}: {services: PreviewServices}): ReactElement {
  const {healthStore, reminders} = services;
  const [initialPermission, setInitialPermission] = useState<NotificationPermission>();
  useEffect(() => {
    void reminders.getPermission().then(setInitialPermission);
  }, [reminders]);

  return (
    <>
      <PanelChoice
        title="Health permission"
        options={HEALTH_PERMISSIONS}
        getValue={healthStore.getPermission}
        setValue={healthStore.setPermission}
      />
      {initialPermission && (
        <PanelChoice
          title="Notification permission"
          options={['granted', 'denied']}
          getValue={() => initialPermission}
          setValue={reminders.setPermission}
        />
      )}
    </>
  );
}
