import {useState, useSyncExternalStore, type ReactElement, type ReactNode} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, Text} from 'react-native';
import type {DevServices} from '../devServices';
import {BILLING_OUTCOMES} from '../standIns/fakeBilling';
import {PanelButton, PanelChoice, PanelSection} from './PanelControls';
import {TestLoginButtons} from './TestLoginButtons';

interface DevPanelProps {
  services: DevServices;
  /** Controls for the stand-ins that only one entry has. */
  children?: ReactNode;
}

/** A tab on the right edge of the screen that opens the controls of the stand-ins. */
export function DevPanel({services, children}: DevPanelProps): ReactElement {
  const {firebase, clock, connectivity, billing} = services;
  const [isOpen, setIsOpen] = useState(false);
  const today = useSyncExternalStore(clock.subscribe, clock.getToday);
  const closePanel = (): void => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Open the development panel"
        style={styles.tab}
        onPress={() => setIsOpen(true)}>
        <Text style={styles.tabLabel}>{'D\nE\nV'}</Text>
      </Pressable>
      <Modal visible={isOpen} onRequestClose={closePanel}>
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <PanelButton label="Close" onPress={closePanel} />
          <TestLoginButtons auth={firebase.auth} onSignedIn={closePanel} />
          <PanelSection title={`Date: ${today}`}>
            <PanelButton label="Advance one day" onPress={() => clock.advanceDay()} />
          </PanelSection>
          <PanelChoice
            title="Network"
            options={['online', 'offline']}
            getValue={() => (connectivity.isOnline() ? 'online' : 'offline')}
            setValue={state => connectivity.setOnline(state === 'online')}
          />
          <PanelChoice
            title="Next purchase"
            options={BILLING_OUTCOMES}
            getValue={billing.getOutcome}
            setValue={billing.setOutcome}
          />
          {children}
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  // Narrower than the screens' side margin, so that it covers no control.
  tab: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: 15,
    paddingVertical: 10,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#0F172A',
  },
  tabLabel: {color: '#FFFFFF', fontSize: 10, textAlign: 'center'},
  panel: {backgroundColor: '#0F172A'},
  content: {gap: 20, paddingHorizontal: 16, paddingVertical: 60},
});
