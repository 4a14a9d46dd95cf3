// Packs the place data of several npm packages into the compact files that the server reads.
import { mkdirSync } from 'node:fs';
import { GAZETTEER_DIR } from '../server/services/gazetteer/files';
import { writeOutlines } from './gazetteer/outlines';
import { writePostcodes } from './gazetteer/postcodes';
import { writeStreets } from './gazetteer/streets';
import { writeTowns } from './gazetteer/towns';

mkdirSync(GAZETTEER_DIR, { recursive: true });
writeTowns();
writeStreets();
writeOutlines();

writePostcodes();
