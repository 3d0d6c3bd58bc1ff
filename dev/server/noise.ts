import { hash } from 'node:crypto';

/** A repeatable number from 0 to 1 for any key. */
export function chance(...key: (string | number)[]): number {
  return parseInt(hash('md5', key.join()).slice(0, 8), 16) / 2 ** 32;
}

/** A repeatable curve between 0 and 1 that passes through a new random height at every whole position. */
export function drift(...key: (string | number)[]): (position: number) => number {
  const heights = new Map<number, number>();
  const heightAt = (whole: number): number => {
    const height = heights.get(whole) ?? chance(...key, whole);
    heights.set(whole, height);
    return height;
  };
  return (position) => {
    const whole = Math.floor(position);
    const eased = (1 - Math.cos(Math.PI * (position - whole))) / 2;
    return heightAt(whole) * (1 - eased) + heightAt(whole + 1) * eased;
  };
}
