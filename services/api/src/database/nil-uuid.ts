/** Sorts before every id, so it starts a scan in id order. */
export const NIL_UUID = '00000000-0000-0000-0000-000000000000';
