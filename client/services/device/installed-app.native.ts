export const handOverToApp = null;
