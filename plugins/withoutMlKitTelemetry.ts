import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const TELEMETRY_SERVICES = [
  `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const TELEMETRY_RECEIVERS = [
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

interface ManifestComponent {
  $: { 'android:name': string; 'tools:node'?: string };
}

function addRemovalMarkers(
  components: ManifestComponent[] | undefined,
  names: string[],
): ManifestComponent[] {
  return [
    ...(components ?? []).filter((component) => !names.includes(component.$['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
}

/**
 * Removes the components that upload the telemetry of ML Kit, the Android QR decoder.
 *
 * Without TransportBackendDiscovery the transport library finds no backend, and it drops each event
 * before storing it or scheduling an upload. The removal applies to every build type: events stored
 * by a development build would make a release installed over it schedule the removed job service.
 */
const withoutMlKitTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = addRemovalMarkers(application.service, TELEMETRY_SERVICES);
    application.receiver = addRemovalMarkers(application.receiver, TELEMETRY_RECEIVERS);
    return modConfig;
  });

export default withoutMlKitTelemetry;
