import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const NETWORK_GROUP_COUNT = 4;

/** An IPv6 client can use any address in its /64 network, so rate limits count the network. */
export function getClientNetwork(ipAddress: string): string {
  const isMappedIPv4 = ipAddress.includes('.');
  if (!isIPv6(ipAddress) || isMappedIPv4) return ipAddress;

  const [leadingGroups = [], trailingGroups = []] = ipAddress
    .split('::')
    .map((part) => part.split(':'));
  const omittedCount = IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length;
  const groups = [
    ...leadingGroups,
    ...Array<string>(Math.max(omittedCount, 0)).fill('0'),
    ...trailingGroups,
  ];
  const networkGroups = groups.slice(0, NETWORK_GROUP_COUNT).map((group) => group.padStart(4, '0'));
  return `${networkGroups.join(':')}::/64`;
}
