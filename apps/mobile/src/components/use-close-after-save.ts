import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '@/lib/toast';
import { useDiscardGuard } from './use-discard-guard';

interface CloseAfterSaveOptions {
  hasChanges: boolean;
  isSaved: boolean;
  savedMessage: string;
}

/** Closes an edit screen once it is saved. Until then, leaving with changes needs a confirmation. */
export function useCloseAfterSave({ hasChanges, isSaved, savedMessage }: CloseAfterSaveOptions): void {
  const navigation = useNavigation();
  useDiscardGuard(hasChanges && !isSaved);
  useEffect(() => {
    if (!isSaved) return;
    navigation.goBack();
    showToast(savedMessage);
  }, [isSaved, navigation, savedMessage]);
}
