// A released migration never changes. Objects, lists and booleans are stored as JSON text.
export const firstFormat = `
CREATE TABLE people (
  id TEXT PRIMARY KEY,
  label TEXT NOT NULL,
  sharePercent INTEGER NOT NULL CHECK (sharePercent BETWEEN 0 AND 100),
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE cases (
  id TEXT PRIMARY KEY,
  personId TEXT NOT NULL REFERENCES people DEFERRABLE INITIALLY DEFERRED,
  serviceDate TEXT NOT NULL,
  note TEXT NOT NULL,
  supplementOf TEXT,
  exported TEXT,
  submitted TEXT,
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE pages (
  id TEXT PRIMARY KEY,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  originalPath TEXT NOT NULL,
  maskedPath TEXT,
  thumbnailPath TEXT NOT NULL,
  imageHash TEXT,
  checkedByEye TEXT NOT NULL,
  idRegions TEXT NOT NULL,
  strokes TEXT NOT NULL,
  reading TEXT
) STRICT;

-- Lets the sweep list every file in use without reading the pages' text.
CREATE INDEX pageFiles ON pages (originalPath, maskedPath, thumbnailPath);

CREATE TABLE documents (
  id TEXT PRIMARY KEY REFERENCES pages DEFERRABLE INITIALLY DEFERRED,
  caseId TEXT NOT NULL REFERENCES cases DEFERRABLE INITIALLY DEFERRED,
  personId TEXT NOT NULL REFERENCES people DEFERRABLE INITIALLY DEFERRED,
  type TEXT NOT NULL,
  institutionKind TEXT NOT NULL,
  institutionName TEXT NOT NULL,
  treatmentDate TEXT,
  paymentDate TEXT,
  patientPaid INTEGER NOT NULL CHECK (patientPaid >= 0),
  category TEXT NOT NULL,
  roomDays INTEGER,
  parts TEXT NOT NULL,
  continues TEXT,
  marks TEXT NOT NULL,
  imageHash TEXT,
  createdAt INTEGER NOT NULL,
  savedAt INTEGER NOT NULL,
  CHECK (treatmentDate IS NOT NULL OR paymentDate IS NOT NULL)
) STRICT;

CREATE INDEX documentsByCase ON documents (caseId);

CREATE TABLE drafts (
  id TEXT PRIMARY KEY REFERENCES pages DEFERRABLE INITIALLY DEFERRED,
  position INTEGER NOT NULL,
  state TEXT NOT NULL
) STRICT;

CREATE TABLE submissions (
  id TEXT PRIMARY KEY,
  submittedAt INTEGER NOT NULL,
  claims TEXT NOT NULL,
  amountReceived INTEGER,
  returnedAt INTEGER
) STRICT;

CREATE TABLE plans (
  id TEXT PRIMARY KEY,
  deductiblePerCase INTEGER NOT NULL,
  annualLimit INTEGER NOT NULL,
  claimWindowMonths INTEGER NOT NULL,
  upgradedRoomDailyLimit INTEGER NOT NULL,
  herbalAnnualLimit INTEGER NOT NULL,
  requirePrescription TEXT NOT NULL,
  requireItemizedAbove INTEGER
) STRICT;

CREATE TABLE settings (
  id TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT;

CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  deadline TEXT NOT NULL,
  fireAt INTEGER NOT NULL,
  notificationId TEXT NOT NULL
) STRICT;
`;
