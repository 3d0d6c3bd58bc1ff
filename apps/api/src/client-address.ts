import ipaddr from 'ipaddr.js';

/** A subscriber is commonly given a /56, and can send from any address in it. An IPv4 address is shorter than that. */
const SUBSCRIBER_BYTES = 7;

/** Who counts as one client for a rate limit. */
export function clientAt(address: string = ''): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, SUBSCRIBER_BYTES).join('.');
}
