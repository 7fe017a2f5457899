const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUDE_DOCUMENTS = `\
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documents.setResourceValues(resourceValues)`;

/**
 * Keeps the documents folder, which holds the films, takes and database, out of
 * iOS backups. iOS has no setting for this, so the app marks it at each launch.
 */
module.exports = function withoutIcloudBackup(config) {
  return withAppDelegate(config, mod => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'without-icloud-backup',
      comment: '//',
    }).contents;
    return mod;
  });
};
