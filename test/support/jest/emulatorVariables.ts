import {getEmulatorVariables} from '../../../dev/emulators';

Object.assign(process.env, getEmulatorVariables());
