const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\) -> Bool \{\n/;

const EXCLUDE_DATABASE = `    // Keeps the budgets out of iCloud and computer backups.
    do {
      var databaseFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
      var backupValues = URLResourceValues()
      backupValues.isExcludedFromBackup = true
      try databaseFolder.setResourceValues(backupValues)
    } catch {
      NSLog("Could not exclude the database from backups: %@", error.localizedDescription)
    }

`;

function excludeDatabaseFromBackup(source) {
  if (source.includes(EXCLUDE_DATABASE)) return source;
  if (!LAUNCH.test(source)) {
    throw new Error(
      'withoutCloudBackup: AppDelegate.swift has no launch method, so iOS would back up the budgets.',
    );
  }
  return source.replace(LAUNCH, (anchor) => anchor + EXCLUDE_DATABASE);
}

/** iOS backs up the folder that holds the database, and no JavaScript API can stop it. */
module.exports = (config) =>
  withAppDelegate(config, (ios) => {
    ios.modResults.contents = excludeDatabaseFromBackup(ios.modResults.contents);
    return ios;
  });

module.exports.excludeDatabaseFromBackup = excludeDatabaseFromBackup;
