import checkeredFlag from '@iconify-icons/game-icons/checkered-flag';
import Percent from 'lucide-react-native/icons/percent';
import { useState } from 'react';

import { IntegerDialog } from '@/components/forms/integer-dialog';
import { LinkRow } from '@/components/list-row';
import { COMMISSION_RANGE, THRESHOLD_RANGE } from '@/db/schema/settings';
import { useSaveSettings, useSettings } from '@/db/settings';
import { formatInteger } from '@/lib/format';
import { colors } from '@/theme/tokens';

const CREATOR_SETTINGS = {
  threshold: {
    icon: checkeredFlag,
    color: colors.success,
    valueSuffix: '',
    dialog: {
      title: 'Cash-out threshold',
      message: 'The balance that fills your cash-out bar.',
      label: 'Threshold',
      unit: 'Robux',
      range: THRESHOLD_RANGE,
    },
  },
  commissionPct: {
    icon: Percent,
    color: colors.warning,
    valueSuffix: '%',
    dialog: {
      title: 'Commission rate',
      message: 'The part of your earnings that you keep after Roblox’s fee.',
      label: 'Your share',
      unit: '%',
      range: COMMISSION_RANGE,
    },
  },
};

export function CreatorSettingRow({ name }: { name: keyof typeof CREATOR_SETTINGS }) {
  const { icon, color, valueSuffix, dialog } = CREATOR_SETTINGS[name];
  const value = useSettings()[name];
  const saveSettings = useSaveSettings();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <LinkRow
        title={dialog.title}
        value={formatInteger(value) + valueSuffix}
        icon={icon}
        color={color}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <IntegerDialog
          {...dialog}
          initialValue={value}
          onSave={(newValue) => saveSettings.mutateAsync({ [name]: newValue })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
