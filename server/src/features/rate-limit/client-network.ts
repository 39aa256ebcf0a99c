import { isIPv6 } from 'node:net';

const IPV4_MAPPED_PREFIX_PATTERN = /^::ffff:(?=\d+\.)/;
const IPV6_GROUP_COUNT = 8;
const IPV6_NETWORK_GROUP_COUNT = 4;

/** Returns an IPv4 address whole, and the /64 prefix of an IPv6 one: a subscriber holds all of it. */
export function getClientNetwork(ipAddress = ''): string {
  const address = ipAddress.replace(IPV4_MAPPED_PREFIX_PATTERN, '');
  if (!isIPv6(address)) return address;

  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeroGroups = Array.from(
    { length: IPV6_GROUP_COUNT - head.length - tail.length },
    () => '0',
  );
  return [...head, ...zeroGroups, ...tail].slice(0, IPV6_NETWORK_GROUP_COUNT).join(':');
}
