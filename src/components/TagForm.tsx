import Check from 'lucide-react-native/icons/check';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  findTagNameProblem,
  getTagNameLength,
  MAX_TAG_NAME_LENGTH,
  suggestTagColor,
  TAG_COLORS,
  type Tag,
  type TagColor,
  type TagNameProblem,
} from '../core/library/tag';
import { useFeedback } from '../hooks/useFeedback';
import { useServices } from '../hooks/useServices';
import { MEDIA_COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE_PT } from '../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

const PROBLEM_TEXTS: Record<TagNameProblem, string> = {
  empty: 'Give the tag a name.',
  tooLong: `Use at most ${MAX_TAG_NAME_LENGTH} characters.`,
  duplicate: 'You already have a tag with this name.',
};

function ColorPicker({ value, onChange }: { value: TagColor; onChange: (color: TagColor) => void }): ReactElement {
  return (
    <Card role="radiogroup" style={styles.colors}>
      {Object.entries(TAG_COLORS).map(([colorName, color]) => (
        <Touchable
          key={color}
          role="radio"
          label={colorName}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.colorTarget}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === value && <Check size={20} strokeWidth={3} color={MEDIA_COLORS.white} />}
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

interface TagFormProps {
  /** The tag to edit. `undefined` adds a new one. */
  tag?: Tag;
  /** Called whenever the user changes the name or the colour. */
  onEdit?: () => void;
  onSave: (tag: Tag) => void;
}

/** The content of a sheet that adds or edits a tag. */
export function TagForm({ tag, onEdit, onSave }: TagFormProps): ReactElement {
  const { library, tags } = useServices();
  const feedback = useFeedback();
  const [otherTags] = useState(() => library.store.getState().tags.filter(({ id }) => id !== tag?.id));
  const [name, setName] = useState(tag?.name ?? '');
  const [color, setColor] = useState(tag?.color ?? suggestTagColor(otherTags));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // A ref, because a second submit can arrive before the next render.
  const hasSaveStarted = useRef(false);
  const problem = findTagNameProblem(name, otherTags);
  const isProblemShown = problem !== null && (problem !== 'empty' || hasSubmitted);

  function editName(nextName: string): void {
    setName(nextName);
    onEdit?.();
  }

  function editColor(nextColor: TagColor): void {
    setColor(nextColor);
    onEdit?.();
  }

  async function saveTag(): Promise<void> {
    hasSaveStarted.current = true;
    try {
      onSave(await (tag ? tags.updateTag(tag, name, color) : tags.addTag(name, color)));
    } catch (error) {
      hasSaveStarted.current = false;
      throw error;
    }
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if (problem || hasSaveStarted.current) return;
    feedback.reportFailure(saveTag(), 'The tag could not be saved. Try again.');
  }

  return (
    <>
      <TextField
        label="Name"
        placeholder="Barking, Garden, Upstairs…"
        value={name}
        onChangeText={editName}
        onSubmitEditing={submitForm}
        autoFocus={!tag}
        returnKeyType="done"
        hint={`${getTagNameLength(name)} of ${MAX_TAG_NAME_LENGTH} characters`}
        error={isProblemShown ? PROBLEM_TEXTS[problem] : undefined}
      />
      <ColorPicker value={color} onChange={editColor} />
      <Button label="Save tag" onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  colors: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.sm },
  colorTarget: {
    width: '25%',
    height: TOUCH_TARGET_SIZE_PT + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.capsule },
});
