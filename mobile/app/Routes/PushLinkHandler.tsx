import { useServices } from '@Hooks/useServices';
import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';

/** Opens the screen of each tapped notification. Mount it only once the navigator is ready. */
export function PushLinkHandler(): null {
  const { push } = useServices();
  const linkTo = useLinkTo();
  useEffect(() => push.receive((path) => linkTo(`/${path}`)), [push, linkTo]);
  return null;
}
