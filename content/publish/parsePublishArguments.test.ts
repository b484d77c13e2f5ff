import {parsePublishArguments} from './parsePublishArguments';

test('keeps changes by default, and drops the trailing slash of the media address', () => {
  const args = ['--project', 'tickset', '--media-base-url', 'https://media.example.com/'];

  expect(parsePublishArguments(args)).toEqual({
    projectId: 'tickset',
    mediaBaseUrl: 'https://media.example.com',
    overwrite: false,
  });
});

test.each([
  ['--media-base-url https://media.example.com', '--project and --media-base-url are required'],
  ['--project demo-tickset --media-base-url https://media.example.com', '--emulator is required'],
  ['--project tickset --media-base-url http://media.example.com', 'must use HTTPS'],
  ['--project tickset --force', "Unknown option '--force'"],
])('refuses %s', (commandLine, expectedMessage) => {
  expect(() => parsePublishArguments(commandLine.split(' '))).toThrow(expectedMessage);
});
