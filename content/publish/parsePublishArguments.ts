import {parseArgs} from 'node:util';

export interface PublishArguments {
  projectId: string;
  /** `host:port` of a Firestore emulator; absent for a real project. */
  emulatorHost: string | undefined;
  mediaBaseUrl: string;
  overwrite: boolean;
}

const USAGE =
  'npm run content:publish -- --project ID --media-base-url URL [--emulator HOST:PORT] [--overwrite]';

/** Throws if an option is missing or unknown, or unsafe for the destination. */
export function parsePublishArguments(args: string[]): PublishArguments {
  const {values} = parseArgs({
    args,
    options: {
      project: {type: 'string'},
      emulator: {type: 'string'},
      'media-base-url': {type: 'string'},
      overwrite: {type: 'boolean', default: false},
    },
  });
  const {project, emulator, 'media-base-url': mediaBaseUrl, overwrite} = values;
  if (!project || !mediaBaseUrl) {
    throw new Error(`--project and --media-base-url are required. Usage: ${USAGE}`);
  }
  if (!emulator && project.startsWith('demo-')) {
    throw new Error(`--project ${project} exists only in an emulator, so --emulator is required`);
  }
  if (!emulator && !mediaBaseUrl.startsWith('https://')) {
    throw new Error(`--media-base-url must use HTTPS for a real project, received ${mediaBaseUrl}`);
  }
  return {
    projectId: project,
    emulatorHost: emulator,
    mediaBaseUrl: mediaBaseUrl.replace(/\/+$/, ''),
    overwrite,
  };
}
