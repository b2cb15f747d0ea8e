import type { ConfigPlugin } from 'expo/config-plugins';
import { withAppGradle } from './nativeEdits';

const GRADLE = `if (project.hasProperty('ESSAY_UPLOAD_STORE_FILE')) {
    android {
        signingConfigs {
            upload {
                storeFile file(ESSAY_UPLOAD_STORE_FILE)
                storePassword ESSAY_UPLOAD_STORE_PASSWORD
                keyAlias ESSAY_UPLOAD_KEY_ALIAS
                keyPassword ESSAY_UPLOAD_KEY_PASSWORD
            }
        }
        buildTypes {
            release {
                signingConfig signingConfigs.upload
            }
        }
    }
}`;

/** Signs Android releases with the key that Gradle's properties name. The template uses a debug key. */
const withUploadKey: ConfigPlugin = (config) => withAppGradle(config, 'upload-key', GRADLE);

export default withUploadKey;
