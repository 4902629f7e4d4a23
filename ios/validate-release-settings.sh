#!/bin/sh
# Xcode build phase: fails a release build whose API_URL is not an https URL.
set -eu

[ "$CONFIGURATION" = Debug ] && exit 0

# react-native-config writes the values that it compiled in to this header.
if ! grep -Eq '^#define API_URL +https://[^ ]+$' "$BUILD_DIR/GeneratedInfoPlistDotEnv.h"; then
  echo "error: API_URL in .env.production must be an https URL." >&2
  exit 1
fi
