const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = '  override fun onCreate(savedInstanceState: Bundle?) {\n';

const WITH_FRESH_INTENT = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }

${ON_CREATE}    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      setIntent(android.content.Intent.makeMainActivity(componentName))
    }
`;

/**
 * Android brings an activity back with the intent that first started it, which would import that file again.
 * A new file then comes as a second intent, which React Native drops while its JavaScript is still starting.
 * With this, `Linking.getInitialURL` gives the new file and never the old one.
 */
module.exports = (config) =>
  withMainActivity(config, (activity) => {
    const { contents } = activity.modResults;
    if (contents.includes('isFromHistory')) return activity;
    if (!contents.includes(ON_CREATE)) throw new Error('MainActivity has no onCreate to add to.');
    activity.modResults.contents = contents.replace(ON_CREATE, WITH_FRESH_INTENT);
    return activity;
  });
