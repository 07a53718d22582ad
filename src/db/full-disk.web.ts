/** Past its quota the browser's SQLite reports an I/O error, and for a prepared statement not even that. */
export const FULL_DISK = /disk I\/O error|Error finalizing statement/;
