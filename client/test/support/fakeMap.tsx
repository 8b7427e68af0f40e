import { View } from 'react-native';

/** A map that shows every marker. Tests read its props and fire its events by the test id "map". */
export function FakeMap({ markers, ...props }) {
  return (
    <View testID="map" {...props}>
      {markers.map(({ id, view }) => (
        <View key={id}>{view}</View>
      ))}
    </View>
  );
}
