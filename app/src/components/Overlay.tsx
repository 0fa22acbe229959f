/**
 * Draws above the screens, inside the app's own view tree. React Native's Modal opens a separate
 * window, which the capture block and the app lock would not cover.
 */
import {
  Fragment,
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

type Place = (id: string, content: ReactNode) => void;

const PlaceContext = createContext<Place>(() => undefined);

export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const place = useCallback<Place>((id, content) => {
    setLayers((current) => {
      const next = new Map(current);
      if (content === undefined) next.delete(id);
      else next.set(id, content);
      return next;
    });
  }, []);
  return (
    <PlaceContext value={place}>
      <View style={tw`flex-1`} aria-hidden={layers.size > 0}>
        {children}
      </View>
      {[...layers].map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </PlaceContext>
  );
}

/** Its children see the host's contexts, so a form must be wholly inside or wholly outside. */
export function Overlay({ children }: { children: ReactElement }): null {
  const place = useContext(PlaceContext);
  const id = useId();
  useLayoutEffect(() => place(id, children), [place, id, children]);
  useLayoutEffect(() => () => place(id, undefined), [place, id]);
  return null;
}
