// Node has these and a phone does not. The preset already installs Expo's UTF-8-only TextDecoder.
delete globalThis.crypto;
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;
