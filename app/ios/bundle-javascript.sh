#!/bin/bash
# Xcode's "Bundle React Native code and images" phase.
set -e
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

# A debug build loads dev/app/phone.js from Metro, and must not fall back on the release entry.
if [ "$CONFIGURATION" = Debug ]; then
  export SKIP_BUNDLING=1
fi
if [ ! -f "$SRCROOT/sentry.properties" ]; then
  export SENTRY_DISABLE_AUTO_UPLOAD=true
fi

sentry=$(dirname "$("$NODE_BINARY" --print "require.resolve('@sentry/react-native/package.json')")")
/bin/sh "$sentry/scripts/sentry-xcode.sh" "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
