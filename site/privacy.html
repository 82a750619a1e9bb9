<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; style-src 'self'; img-src 'self'"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="theme-color" content="#202124" />
    <title>Bendwise privacy</title>
    <link rel="icon" href="mark.svg" />
    <link rel="stylesheet" href="style.css" />
  </head>
  <body>
    <header>
      <img src="mark.svg" alt="" width="44" height="44" />
      <div><strong>Bendwise</strong><small>Curvy road finder</small></div>
    </header>
    <main>
      <h1>Privacy</h1>
      <p>
        Bendwise has no account, no ads and no tracking. Your routes and drives
        stay on your phone.
      </p>
      <h2>What your phone keeps</h2>
      <dl>
        <dt>Encrypted by Bendwise</dt>
        <dd>
          Saved routes, your last plan, drives, their track points, and
          memories: their notes, positions and times. They are in a SQLCipher
          database whose key is in your phone’s secure storage.
        </dd>
        <dt>Photos and videos</dt>
        <dd>
          These are in the app’s private folder. Your phone protects that
          folder, but Bendwise does not encrypt them.
        </dd>
        <dt>Settings</dt>
        <dd>
          Your units and other settings, today’s route count and your Pro
          status. They are not encrypted and hold no location.
        </dd>
        <dt>Exported GPX files</dt>
        <dd>
          A file you export is not encrypted. The app deletes its own copy the
          next time it starts.
        </dd>
      </dl>
      <h2>What leaves your phone</h2>
      <p>
        Each service below also sees your IP address. Bendwise sends none of
        them your name, your drives or your memories.
      </p>
      <dl>
        <dt>Planning a route</dt>
        <dd>
          The start, finish, pass-through points and route options go to the
          routing service. The start may be your current location.
        </dd>
        <dt>Searching for an address</dt>
        <dd>The words you search for go to the address search service.</dd>
        <dt>Looking up speed bumps</dt>
        <dd>The areas along a planned route go to the map data service.</dd>
        <dt>Showing a map</dt>
        <dd>
          Map tiles come from Google, which learns which area you are looking
          at, also while you record. Google Maps may collect device and usage
          data under Google’s privacy policy.
        </dd>
        <dt>Navigating</dt>
        <dd>
          Points along the route go to the navigation app that you choose. For a
          route that Bendwise planned, they are first checked with the routing
          service.
        </dd>
        <dt>Buying Pro</dt>
        <dd>
          Your app store handles the payment. Bendwise learns only which plan
          you have and when it ends.
        </dd>
      </dl>
      <h2>Shared links</h2>
      <p>
        A link holds the route’s name, shape, distance and time in the part
        after the # sign, which browsers do not send to any server. Anyone who
        has the link can see the route, including the app you send it with, and
        a link cannot be taken back.
      </p>
      <p>
        For a route that you planned, recorded or imported, the start is hidden
        unless you choose the whole route or it starts on a Road Book road.
        Every part within a zone of about 500 m is then left out. The zone is
        not centred on the start, but it still shows the neighbourhood.
      </p>
      <h2>Device backups</h2>
      <p>
        On iPhone, your iCloud or computer backup can include the database,
        photos and videos, and an encrypted backup can include the key too. On
        Android, Bendwise opts out of backups, so your history does not move to
        a new phone.
      </p>
      <h2>Permissions</h2>
      <p>
        Your location is used to start a route where you are and to record a
        drive that you start. The camera and microphone are used only for
        memories. While you record, your time, distance and speed show on the
        lock screen.
      </p>
      <h2>Deleting your data</h2>
      <p>
        Erase all data, in Settings, removes your routes, drives, memories,
        photos, videos and exported files. Copies in backups, and links or files
        that you have shared, are not affected.
      </p>
    </main>
    <footer>
      <a href="help.html">Help</a>
      <a href="privacy.html">Privacy</a>
    </footer>
  </body>
</html>
