/** Counts the file and SQL steps that change something, and breaks the one that a test chooses. */
const restartListeners = [];
let planned;

const faults = {
  /** A label for each step since the test began, or since the last `failAt` or `killAt`. */
  steps: [],
  /** Whether the chosen step was reached. */
  struck: false,
  /** True from a kill until the restart. Meanwhile every file and SQL call throws. */
  dead: false,

  /** The nth step from now, counted from 1, throws. Later steps work. */
  failAt: (n) => plan({ n, kills: false }),
  /** The app dies in the nth step from now: a write is cut short, and an open transaction is lost. */
  killAt: (n) => plan({ n, kills: true }),

  /** A new process: files and committed rows remain, and the old connections are gone. */
  restart() {
    planned = undefined;
    faults.dead = false;
    restartListeners.forEach((listener) => listener());
  },

  onRestart: (listener) => restartListeners.push(listener),

  assertAlive() {
    if (faults.dead) throw new Error('The app was killed');
  },

  /** Fakes call this before each change. `leavePart` does what an interrupted step leaves behind. */
  step(label, leavePart) {
    faults.assertAlive();
    if (faults.steps.push(label) !== planned?.n) return;
    leavePart?.();
    Object.assign(faults, { struck: true, dead: planned.kills });
    throw new Error(`disk I/O error (${label})`);
  },
};

function plan(fault) {
  planned = fault;
  Object.assign(faults, { steps: [], struck: false });
}

beforeEach(() => {
  faults.dead = false;
  plan(undefined);
});

module.exports = { faults };
