import { type ReactElement, useState } from 'react';
import { Column } from '@/components/layout';
import { TextField, type TextFieldProps } from '@/components/text-field';
import { useSuggestions } from './queries';
import { SuggestionRow } from './suggestion-row';

interface CityFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (location: string) => void;
}

/** Suggests canonical names as the user types. In a list such as "Noida, Pu" it completes the last city. */
export function CityField({ value, onChange, ...props }: CityFieldProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const cities = value.split(',').map((city) => city.trim());
  const lastCity = cities[cities.length - 1];
  const suggestions = useSuggestions('cities', isEditing ? lastCity : '').filter((name) => name !== lastCity);

  function handleChangeText(text: string): void {
    setIsEditing(true);
    onChange(text);
  }

  function selectCity(name: string): void {
    setIsEditing(false);
    onChange([...cities.slice(0, -1), name].join(', '));
  }

  return (
    <Column gap="sm">
      <TextField
        icon="location-outline"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="postal-address-locality"
        textContentType="addressCity"
        value={value}
        onChangeText={handleChangeText}
        {...props}
      />
      <SuggestionRow names={suggestions} onSelect={selectCity} />
    </Column>
  );
}
