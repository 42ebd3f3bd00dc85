<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="/icon.svg" />
    <title>Overshoulder: worker and expert</title>
    <style>
      body {
        display: grid;
        grid-template: auto minmax(640px, 1fr) / 390px minmax(900px, 1fr);
        gap: 12px 20px;
        box-sizing: border-box;
        height: 100vh;
        margin: 0;
        padding: 16px 20px 20px;
        background: #cbd5e1;
        color: #0f172a;
        font:
          14px/1.4 system-ui,
          sans-serif;
      }
      p {
        margin: 0;
      }
      iframe {
        width: 100%;
        height: 100%;
        border: 0;
        border-radius: 24px;
        background: #f9fafb;
        box-shadow: 0 8px 30px #0f172a40;
      }
    </style>
  </head>
  <body>
    <p><b>Worker's phone.</b> Tap New call, Join, then Invite.</p>
    <p>
      <b>Expert's PC.</b> Enter the worker's code, join, and draw on the
      machine.
    </p>
    <iframe
      title="Worker"
      src="/"
      name="login=worker@northside.test&platform=android&scene=720x1280@24&silent"
    ></iframe>
    <iframe
      title="Expert"
      src="/"
      name="login=expert@northside.test&platform=pc&scene=640x360@10&silent"
    ></iframe>
  </body>
</html>
