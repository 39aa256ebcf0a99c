import Bookmark from 'lucide-react-native/icons/bookmark';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { memo, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useLocalQuery, useLocalWrite } from '@/store/local-data-hooks';

import { NoteSheet } from './NoteSheet';
import { readIsBookmarked, saveBookmark } from '../db/bookmark-queries';
import { useNoteText } from '../hooks/use-note-text';

const ACTIVE_COLORS = { color: 'primaryText', fill: 'primary' } as const;
const INACTIVE_COLORS = { color: 'textMuted' } as const;

interface QuestionActionsProps {
  questionId: string;
}

/** A header's bookmark and note buttons. */
export const QuestionActions = memo(function QuestionActions({ questionId }: QuestionActionsProps) {
  return (
    <>
      <BookmarkButton questionId={questionId} />
      <NoteButton key={questionId} questionId={questionId} />
    </>
  );
});

function BookmarkButton({ questionId }: QuestionActionsProps) {
  const { data: isBookmarked } = useLocalQuery(['isBookmarked', questionId], (db) =>
    readIsBookmarked(db, questionId),
  );
  const writeBookmark = useLocalWrite(saveBookmark);

  return (
    <IconButton
      {...(isBookmarked ? ACTIVE_COLORS : INACTIVE_COLORS)}
      icon={Bookmark}
      label={isBookmarked ? 'Remove bookmark' : 'Bookmark question'}
      onPress={() => writeBookmark({ questionId, isBookmarked: !isBookmarked })}
    />
  );
}

function NoteButton({ questionId }: QuestionActionsProps) {
  const { data: noteText } = useNoteText(questionId);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <IconButton
        {...(noteText ? ACTIVE_COLORS : INACTIVE_COLORS)}
        icon={StickyNote}
        label={noteText ? 'Edit note' : 'Add note'}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && noteText !== undefined && (
        <NoteSheet
          questionId={questionId}
          savedText={noteText}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
