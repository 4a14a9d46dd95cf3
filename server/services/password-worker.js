// Plain JavaScript, because a worker thread loads this file by its path.
import bcrypt from 'bcryptjs';

const COST = 10;

/** @param {string} password */
export function hash(password) {
  return bcrypt.hashSync(password, COST);
}

/** @param {{ password: string, hash: string | null }} attempt */
export function matches({ password, hash: stored }) {
  if (stored)
    return bcrypt.compareSync(password, stored) && !bcrypt.truncates(password);
  // An unknown address takes as long to refuse as a wrong password.
  hash(password);
  return false;
}
