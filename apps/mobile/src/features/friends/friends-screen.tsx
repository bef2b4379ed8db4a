import threeFriends from '@iconify-icons/game-icons/three-friends';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { ListScreen } from '@/components/list-screen';
import { LocalQueryFallback } from '@/components/local-query-fallback';
import { RecordCard } from '@/components/record-card';
import { SkeletonRows } from '@/components/skeleton';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useUndoableDelete } from '@/components/use-undoable-delete';
import { friendTable } from '@/db/schema/profile';
import { formatCount } from '@/lib/format';
import { colors } from '@/theme/tokens';

import { FriendAvatar } from './friend-avatar';
import { FriendDialog } from './friend-dialog';
import { useFriends, type Friend } from './friend-records';

export function FriendsScreen() {
  const query = useFriends();
  const removeFriend = useUndoableDelete(friendTable, 'Friend removed');
  const [dialog, setDialog] = useState<{ friend?: Friend } | null>(null);
  const friendCount = query.data?.length ?? 0;
  const addAction = { label: 'Add friend', icon: UserRoundPlus, onPress: () => setDialog({}) };

  return (
    <>
      <ListScreen
        header={
          <Header
            title="Friends"
            subtitle={
              friendCount > 0
                ? `${formatCount(friendCount, 'friend')} · only you see this list`
                : 'Only you see this list'
            }
            hasBackButton
          />
        }
        data={query.data}
        keyExtractor={(friend) => friend.id}
        renderItem={({ item: friend }) => (
          <FriendRow
            friend={friend}
            onEdit={() => setDialog({ friend })}
            onRemove={() => removeFriend(friend)}
          />
        )}
        empty={
          query.data ? (
            <EmptyState
              icon={threeFriends}
              color={colors.info}
              title="Who do you play with?"
              message="Keep your friends’ names here, with a note about each one."
              action={addAction}
            />
          ) : (
            <LocalQueryFallback query={query}>
              <SkeletonRows rowCount={4} />
            </LocalQueryFallback>
          )
        }
        bottomBar={friendCount > 0 && <Button {...addAction} />}
      />
      {dialog && <FriendDialog friend={dialog.friend} onClose={() => setDialog(null)} />}
    </>
  );
}

interface FriendRowProps {
  friend: Friend;
  onEdit: () => void;
  onRemove: () => void;
}

function FriendRow({ friend: { name, note }, onEdit, onRemove }: FriendRowProps) {
  return (
    <RecordCard
      editLabel={note === null ? `Edit ${name}` : `Edit ${name}, ${note}`}
      deleteLabel={`Remove ${name}`}
      onEdit={onEdit}
      onDelete={onRemove}
    >
      <FriendAvatar name={name} />
      <Column isFlexible>
        <Text variant="bodyStrong">{name}</Text>
        {note !== null && <Text variant="caption">{note}</Text>}
      </Column>
    </RecordCard>
  );
}
