import { idealPage, makePaper } from '../../dev/papers/paper';
import { disk } from '../native/disk.fake';
import { mlKit } from '../native/ml-kit.fake';
import { markedImage } from './marked-image';

/** A photo on which ML Kit will see a made-up paper. */
export function photoOf(kind, facts = {}) {
  const page = idealPage(
    makePaper(kind, { treatmentDate: '2025-03-10', paymentDate: '2025-03-10', ...facts }),
  );
  mlKit.sees = () => page.boxes;
  return markedImage('JPEG', page);
}

/** Every file on the phone that is outside the app's stored data. */
export function strayFiles() {
  return disk.list().filter((uri) => !uri.startsWith(disk.roots.document));
}
