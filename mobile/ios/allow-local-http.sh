#!/bin/sh
# A build phase of both targets. Debug builds may reach Metro and a server on the local network
# over plain HTTP; release builds keep the HTTPS-only setting of their Info.plist.
set -e
[ "$CONFIGURATION" = Debug ] || exit 0

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
key=:NSAppTransportSecurity:NSAllowsLocalNetworking
/usr/libexec/PlistBuddy -c "Print $key" "$plist" >/dev/null 2>&1 ||
  /usr/libexec/PlistBuddy -c "Add $key bool true" "$plist"
