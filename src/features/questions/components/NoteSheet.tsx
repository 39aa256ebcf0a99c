import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useExclusiveMutate } from '@/lib/use-exclusive-mutate';
import { useLocalMutation } from '@/store/local-data-hooks';
import { showToast } from '@/store/toast-store';

import { DraftField } from './DraftField';
import { DraftSheet } from './DraftSheet';
import { saveNote } from '../db/note-queries';
import { isUserTextTooLong } from '../utils/user-text';

interface NoteSheetProps {
  questionId: string;
  /** Empty if the question has no note. */
  savedText: string;
  onClose: () => void;
}

export function NoteSheet({ questionId, savedText, onClose }: NoteSheetProps) {
  // A pull can change `savedText` while the sheet is open, and must not replace the draft.
  const [initialText] = useState(savedText);
  const [draft, setDraft] = useState(savedText);
  const mutation = useLocalMutation(saveNote);
  const writeNote = useExclusiveMutate(mutation);

  const text = draft.trim();
  const hasUnsavedText = text !== initialText.trim();

  function closeWithUndo() {
    onClose();
    showToast({
      message: 'Note deleted',
      action: { label: 'Undo', onPress: () => mutation.mutate({ questionId, text: savedText }) },
    });
  }

  function submitText(newText: string) {
    writeNote(
      { questionId, text: newText },
      { onSuccess: newText === '' ? closeWithUndo : onClose },
    );
  }

  return (
    <DraftSheet
      title="Your note"
      height={372}
      hasUnsavedText={hasUnsavedText}
      onClose={onClose}
      titleAccessory={
        // Undo restores only the saved text, so deleting during an edit would lose the draft.
        savedText !== '' &&
        !hasUnsavedText && (
          <IconButton
            icon={Trash}
            label="Delete note"
            color="danger"
            onPress={() => submitText('')}
          />
        )
      }
    >
      <DraftField
        label="Note"
        isLabelHidden
        placeholder="What do you want to remember?"
        autoFocus={initialText === ''}
        defaultValue={initialText}
        draft={draft}
        onChangeText={setDraft}
        style={styles.input}
      />
      <Button
        label="Save note"
        isDisabled={!hasUnsavedText || isUserTextTooLong(draft)}
        onPress={() => submitText(text)}
      />
    </DraftSheet>
  );
}

const styles = StyleSheet.create({ input: { height: 148 } });
