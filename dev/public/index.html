<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Evenpitch</title>
		<style>
			html,
			body,
			#root {
				height: 100%;
				margin: 0;
			}
			#root {
				display: flex;
			}

			/* On a wide window the document is the phone. The transform confines modals to it. */
			@media (min-width: 780px) {
				html {
					width: 390px;
					height: min(844px, 100vh - 32px);
					margin: 16px 0 0 calc(50vw - 370px);
					background: #8b8f98;
				}
				body {
					transform: translateZ(0);
				}
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
