import { useState, type ReactElement, type ReactNode } from 'react';
import type { Tag } from '../core/library/tag';
import { Sheet } from './Sheet';
import { TagForm } from './TagForm';

interface TagSheetProps {
  /** The tag to edit. `undefined` adds a new one. */
  tag?: Tag;
  /** Called with the stored tag, before `onClose`. */
  onSave?: (tag: Tag) => void;
  onClose: () => void;
  /** Shown under the form. */
  children?: ReactNode;
}

/** Adds or edits a tag. A dismissal asks first once the name or the colour has changed. */
export function TagSheet({ tag, onSave, onClose, children }: TagSheetProps): ReactElement {
  const [isEdited, setIsEdited] = useState(false);

  function handleSave(savedTag: Tag): void {
    onSave?.(savedTag);
    onClose();
  }

  return (
    <Sheet title={tag ? 'Edit tag' : 'New tag'} closeLabel="Cancel" hasUnsavedInput={isEdited} onClose={onClose}>
      <TagForm tag={tag} onEdit={() => setIsEdited(true)} onSave={handleSave} />
      {children}
    </Sheet>
  );
}
