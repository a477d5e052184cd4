import { useLayoutEffect } from 'react';
import { Button, type Action } from '../../components/Button';
import { useAppNavigation } from '../../navigation/routes';

export function useReviewHeader(headerTitle: string, action: Action | null): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() =>
    navigation.setOptions({
      headerTitle,
      headerRight: action ? () => <Button variant="plain" isInHeader {...action} /> : undefined,
    }),
  );
}
