const VIDEO_EXTENSION = /^[^?#]+\.(mp4|m4v|mov|m3u8)([?#]|$)/i;

/** Returns true if the path of `mediaUrl` ends in a video format that both platforms play. */
export function isVideoUrl(mediaUrl: string): boolean {
  return VIDEO_EXTENSION.test(mediaUrl);
}
