#!/bin/sh
# An Xcode build phase. docs/phone.md describes API_URL.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the dev API use plain HTTP. Info.plist has no exception, so a release has none.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  exit 0
fi

case "${API_URL:-}" in
  https://?*) ;;
  *)
    echo "error: A release build needs the API_URL build setting, starting with https://." >&2
    exit 1
    ;;
esac
