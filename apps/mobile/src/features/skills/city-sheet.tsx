import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { ChipField } from '@/components/chip-field';
import { Sheet } from '@/components/sheet';
import { CityField } from './city-field';

export const MAX_CITY_FILTER_LENGTH = 100;

const MAJOR_CITIES = [
  'Bengaluru',
  'Hyderabad',
  'Pune',
  'Chennai',
  'Mumbai',
  'Delhi',
  'Gurugram',
  'Noida',
  'Kolkata',
  'Ahmedabad',
];
const CITY_OPTIONS = [{ value: '', label: 'Anywhere' }, ...MAJOR_CITIES.map((city) => ({ value: city, label: city }))];

interface CitySheetProps {
  title: string;
  submitLabel: string;
  city?: string;
  onChange: (city: string | undefined) => void;
  onClose: () => void;
}

/** Filters a list by city. `onChange` gets undefined for "Anywhere". */
export function CitySheet({ title, submitLabel, city = '', onChange, onClose }: CitySheetProps): ReactElement {
  const [typedCity, setTypedCity] = useState(city);

  function chooseCity(value: string): void {
    onClose();
    onChange(value.trim() || undefined);
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={() => chooseCity(typedCity)} />}
    >
      <CityField
        label="City"
        placeholder="Any city"
        maxLength={MAX_CITY_FILTER_LENGTH}
        value={typedCity}
        onChange={setTypedCity}
        returnKeyType="search"
        onSubmitEditing={() => chooseCity(typedCity)}
      />
      <ChipField
        background="background"
        label="Popular"
        options={CITY_OPTIONS}
        value={typedCity}
        onChange={chooseCity}
      />
    </Sheet>
  );
}
