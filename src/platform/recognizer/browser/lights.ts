import { cutLine, type Filter } from './cut-line';
import { liftInk, type Ink } from './ink';
import type { LineBox } from './line-box';
import type { ColourImage } from './models';
import { tintOf, wipeStamp } from './stamp';

/** Red light fades a seal. Bleach takes out whatever has a colour, which may be the text itself. */
export type Light = 'white' | 'red' | 'bleach' | 'strongBleach';

export interface LitLine {
  inkIn(light: Light): Ink;
  hasColour(): boolean;
}

/** Most lines are only ever seen in one light, so each is worked out when it is first asked for. */
export function lightLine(image: ColourImage, box: LineBox): LitLine {
  const cut = (filter: Filter) => cutLine(image, box, filter);
  const white = once(() => cut('white'));
  const tint = once(() => tintOf(cut('redness'), cut('blueness')));
  const bleach = (strength: number): Ink => {
    const colour = tint();
    return liftInk(white(), (ink) => colour && wipeStamp(ink, colour, strength));
  };
  const inks = {
    white: once(() => liftInk(white())),
    red: once(() => liftInk(cut('red'))),
    bleach: once(() => bleach(1)),
    strongBleach: once(() => bleach(1.3)),
  };
  return { inkIn: (light) => inks[light](), hasColour: () => tint() !== null };
}

function once<Value>(make: () => Value): () => Value {
  let made: { value: Value } | undefined;
  return () => (made ??= { value: make() }).value;
}
