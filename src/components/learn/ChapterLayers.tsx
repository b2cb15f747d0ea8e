import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Fragment, useCallback, type ReactNode } from 'react';
import type { Chapter } from '@/book/types';
import { Enlargement, type EnlargementName } from './Enlargement';

type ChapterRoutes = { Page: undefined; Enlargement: EnlargementName };
type LayerProps<Name extends keyof ChapterRoutes> = NativeStackScreenProps<ChapterRoutes, Name>;

/** A stack that shows all its screens at once, so the page keeps its scroll and its focus. */
function LayeredNavigator({ children }: { children: ReactNode }) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children });
  return (
    <NavigationContent>
      {state.routes.map(({ key }) => (
        <Fragment key={key}>{descriptors[key]!.render()}</Fragment>
      ))}
    </NavigationContent>
  );
}

const Layers = createNavigatorFactory(LayeredNavigator)();

type RenderPage = (enlarge: (name: EnlargementName) => void) => ReactNode;

function PageLayer({ navigation, render }: LayerProps<'Page'> & { render: RenderPage }) {
  const enlarge = useCallback(
    (name: EnlargementName) => navigation.navigate('Enlargement', name),
    [navigation],
  );
  return render(enlarge);
}

interface ChapterLayersProps {
  chapter?: Chapter;
  children: RenderPage;
}

/** Makes a full-screen view a step in the history, so that the browser's Back closes it. */
export function ChapterLayers({ chapter, children }: ChapterLayersProps) {
  return (
    <Layers.Navigator>
      <Layers.Screen name="Page">
        {(layer: LayerProps<'Page'>) => <PageLayer {...layer} render={children} />}
      </Layers.Screen>
      <Layers.Screen name="Enlargement">
        {({ navigation, route }: LayerProps<'Enlargement'>) =>
          chapter && (
            <Enlargement
              chapter={chapter}
              name={route.params}
              onClose={() => navigation.popTo('Page')}
            />
          )
        }
      </Layers.Screen>
    </Layers.Navigator>
  );
}
