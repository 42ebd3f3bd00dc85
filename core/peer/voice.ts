/** Voice that survives loss. It is asked for in the description, which browsers and phones both honour. */

/** Half as many packets as usual, which pays for most of the copies. */
const PACKET_MS = 40;
/** IP, UDP, RTP with its extensions, and SRTP. */
const HEADER_BITS = 8 * 66;

/** What voice takes on the wire, where each packet also carries a copy of the one before. */
export const voiceOnWire = (bitrate: number) =>
  2 * bitrate + (1000 / PACKET_MS) * HEADER_BITS;

function askInSection(section: string) {
  const red = /^a=rtpmap:(\d+) red\/48000/im.exec(section)?.[1];
  if (!section.startsWith('m=audio ') || !red) {
    return section;
  }
  const [heading, ...lines] = section.trimEnd().split('\r\n');
  const [kind, port, protocol, ...formats] = heading.split(' ');
  const others = formats.filter(format => format !== red);
  return [
    [kind, port, protocol, red, ...others].join(' '),
    ...lines.filter(line => !line.startsWith('a=ptime:')),
    `a=ptime:${PACKET_MS}`,
    '',
  ].join('\r\n');
}

/**
 * Edits the copy of a description that the peer gets, so that it sends redundant audio
 * (RFC 2198) in longer packets. A description without that format stays as it is.
 */
export const askForSturdyVoice = (sdp: string) =>
  sdp
    .split(/^(?=m=)/m)
    .map(askInSection)
    .join('');
