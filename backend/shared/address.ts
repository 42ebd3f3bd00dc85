/**
 * The caller's network, from X-Forwarded-For. Google appends the last address and
 * the caller can forge the others. One IPv6 subscriber has a whole /64.
 */
export function networkOf(forwardedFor: string): string {
  const address = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  if (address.includes('.') || !address.includes(':')) {
    return address.replace(/^::ffff:/i, '');
  }
  const [head, tail = []] = address
    .split('::')
    .map(half => half.split(':').filter(Boolean));
  const gap = Array.from({ length: 8 - head.length - tail.length }, () => '0');
  return [...head, ...gap, ...tail]
    .slice(0, 4)
    .map(group => parseInt(group, 16).toString(16))
    .join(':');
}
