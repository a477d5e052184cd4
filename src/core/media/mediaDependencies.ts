import type { FileTree } from '../../ports/files';
import type { Yielder } from '../time/createYielder';

export interface MediaDependencies {
  files: FileTree;
  /** Shared by consecutive operations, so that together they block no longer than one does. */
  yielder: Yielder;
}
