import core from './core.js';
import imports from './server/imports.js';
import input from './server/input.js';
import mail from './server/mail.js';
import refusals from './server/refusals.js';
import spreadsheets from './server/spreadsheets.js';

export default { ...core, ...imports, ...input, ...mail, ...refusals, ...spreadsheets };
