import Hash from 'lucide-react-native/icons/hash';
import { useState } from 'react';
import { firstProblem } from '../../../core/fields';
import { splitTags, suggestTags, tagsField } from '../../../core/media/tags';
import { useGallery } from '../../hooks/media/useGallery';
import { useTask } from '../../hooks/useTask';
import { Button } from '../Button/Button';
import { Sheet } from '../Sheet/Sheet';
import { TextField } from '../TextField/TextField';
import { TagChips } from './TagChip';

const MAX_SUGGESTIONS = 6;

interface Props {
  tags: string[];
  /** The sheet closes when this succeeds, and shows its failure otherwise. */
  onSave(tags: string[], before: string[]): unknown;
  onClose(): void;
}

export function TagSheet({ tags: given, onSave, onClose }: Props) {
  const [before] = useState(given);
  const [tags, setTags] = useState(given);
  const [problem, setProblem] = useState<string>();
  const { list, search: typed, setSearch: setTyped } = useGallery();
  const saving = useTask(async (chosen: string[]) => {
    if (chosen.join() !== before.join()) {
      await onSave(chosen, before);
    }
    onClose();
  });

  function add(line: string) {
    const { data, error } = tagsField.safeParse([...tags, ...splitTags(line)]);
    setProblem(error && firstProblem(error));
    setTyped(error ? line : '');
    setTags(data ?? tags);
    return data;
  }

  function type(text: string) {
    setProblem(undefined);
    return text.endsWith(',') ? add(text) : setTyped(text);
  }

  function save() {
    const chosen = add(typed);
    if (chosen) {
      void saving.run(chosen);
    }
  }

  const error = problem ?? saving.error;
  return (
    // Closing saves too, unless the person has been told why it cannot.
    <Sheet title="Tags" onClose={error || saving.busy ? onClose : save}>
      <TagChips
        tags={tags}
        action="remove"
        onPress={tag => {
          setProblem(undefined);
          setTags(tags.filter(other => other !== tag));
        }}
      />
      <TextField
        compact
        autoFocus
        label="Add a tag"
        icon={Hash}
        value={typed}
        error={error}
        maxLength={400}
        autoCapitalize="none"
        autoCorrect={false}
        blurOnSubmit={false}
        onChangeText={type}
        onSubmitEditing={() => (typed ? add(typed) : save())}
        action={<Button kind="soft" label="Add" onPress={() => add(typed)} />}
      />
      <TagChips
        tags={suggestTags(list.items, typed)
          .filter(tag => !tags.includes(tag))
          .slice(0, MAX_SUGGESTIONS)}
        action="add"
        onPress={add}
      />
      <Button label="Save tags" busy={saving.busy} onPress={save} />
    </Sheet>
  );
}
