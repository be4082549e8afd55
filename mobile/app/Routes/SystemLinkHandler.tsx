import { useServices } from '@Hooks/useServices';
import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';

/** Opens the screen of a tapped notification or quick action. The navigator must be ready. */
export function SystemLinkHandler(): null {
  const { push, quickActions } = useServices();
  const linkTo = useLinkTo();
  useEffect(() => push.receive((path) => linkTo(`/${path}`)), [push, linkTo]);
  useEffect(() => quickActions.receive((path) => linkTo(`/${path}`)), [quickActions, linkTo]);
  return null;
}
