import type { User } from '@crewfold/api-client';
import { getRandomBytes } from 'expo-crypto';
import { z } from 'zod';

import type { StatusPillProps } from '../../components';
import type { Role } from '../../constants/access';

/** 32 characters that are not mistaken for one another on paper. 32 divides 256, so each is equally likely. */
const PASSWORD_ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';

export const rolesSchema = z.array(z.custom<Role>()).min(1, 'Choose at least one role');

/** "k7mp-x3qa-9dwe" */
export function generatePassword(): string {
  const characters = Array.from(getRandomBytes(12), (byte) => PASSWORD_ALPHABET[byte % PASSWORD_ALPHABET.length]);
  return [0, 4, 8].map((start) => characters.slice(start, start + 4).join('')).join('-');
}

/** "Zoë Al Haddad" gives "zoe.haddad". A name without Latin letters gives ''. */
export function suggestUsername(name: string): string {
  const words = name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9\s]/g, '')
    .split(/\s+/)
    .filter(Boolean);
  return words.length > 1 ? `${words[0]}.${words.at(-1)}` : words.join('');
}

/** Returns null for a login that is in normal use. */
export function getLoginPill({ isActive, employeeStatus, mustChangePassword }: User): StatusPillProps | null {
  if (employeeStatus === 'exited') {
    return { label: 'Left', accent: 'slate' };
  }
  if (!isActive) {
    return { label: 'Disabled', accent: 'error' };
  }
  return mustChangePassword ? { label: 'Invited', accent: 'warning' } : null;
}
