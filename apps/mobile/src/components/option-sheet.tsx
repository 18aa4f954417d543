import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '@/lib/use-is-offline';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { ListRow } from './list-row';
import { RadioRow } from './selection';
import { Sheet, type SheetProps } from './sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Picks one option, then closes. */
export function OptionSheet<Value>({ options, value, onChange, ...sheetProps }: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option) => (
          <RadioRow
            key={option.label}
            title={option.label}
            subtitle={option.description}
            checked={option.value === value}
            onChange={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

export interface SheetAction {
  icon: IconName;
  label: string;
  description?: string;
  destructive?: boolean;
  requiresNetwork?: boolean;
  onPress: () => void;
}

/** A menu: closes, then runs the chosen action. */
export function ActionSheet({
  actions,
  ...sheetProps
}: Omit<SheetProps, 'children'> & { actions: SheetAction[] }): ReactElement {
  const isOffline = useIsOffline();
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ icon, label, description, destructive, requiresNetwork = false, onPress }) => {
          const isDisabled = requiresNetwork && isOffline;
          const tone = destructive ? 'danger' : 'primary';
          const titleColor = destructive ? 'danger' : 'text';
          return (
            <ListRow
              key={label}
              title={label}
              titleColor={isDisabled ? 'textSecondary' : titleColor}
              subtitle={isDisabled ? 'Reconnect to do this' : description}
              leading={<IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />}
              trailing={null}
              disabled={isDisabled}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
