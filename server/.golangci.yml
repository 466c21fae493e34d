version: '2'
run:
  allow-parallel-runners: true
linters:
  enable: [bodyclose, depguard, errorlint, misspell, nolintlint, unconvert, unparam]
  exclusions:
    presets: [std-error-handling]
  settings:
    staticcheck:
      dot-import-whitelist: [anbu/server/internal/servertest]
    depguard:
      # Imports run api, realtime, jobs → portal → alert → access → model.
      rules:
        production:
          files: ['**/internal/**', '**/cmd/**', '!$test', '!**/internal/servertest/**']
          deny:
            - { pkg: anbu/server/dev, desc: production code imports nothing from dev }
            - { pkg: anbu/server/internal/servertest, desc: only tests import servertest }
        transport:
          files: ['**/internal/api/**', '**/internal/realtime/**', '**/internal/jobs/**', '!$test']
          deny:
            - { pkg: gorm.io, desc: queries belong in portal }
            - { pkg: anbu/server/internal/api, desc: only server assembles the top layer }
            - { pkg: anbu/server/internal/realtime, desc: only server assembles the top layer }
            - { pkg: anbu/server/internal/jobs, desc: only server assembles the top layer }
        portal:
          files: ['**/internal/portal/**', '!$test']
          deny:
            - { pkg: anbu/server/internal/api, desc: portal is below api }
            - { pkg: anbu/server/internal/realtime, desc: portal is below realtime }
            - { pkg: anbu/server/internal/jobs, desc: portal is below jobs }
            - { pkg: github.com/gofiber, desc: HTTP belongs in api }
            - { pkg: github.com/danielgtaylor/huma, desc: HTTP belongs in api }
        support:
          files:
            - '**/internal/{album,auth,backup,config,database,mail,media,relay,roster,workbook}/**'
            - '!$test'
          deny:
            - { pkg: anbu/server/internal/api, desc: it is above the support packages }
            - { pkg: anbu/server/internal/realtime, desc: it is above the support packages }
            - { pkg: anbu/server/internal/jobs, desc: it is above the support packages }
            - { pkg: anbu/server/internal/portal, desc: it is above the support packages }
            - { pkg: anbu/server/internal/alert, desc: it is above the support packages }
            - { pkg: anbu/server/internal/access, desc: it is above the support packages }
        alert:
          files: ['**/internal/alert/**', '!$test']
          list-mode: lax
          allow:
            [anbu/server/internal/access, anbu/server/internal/database, anbu/server/internal/model]
          deny:
            - { pkg: anbu/server, desc: 'alert imports only access, database and model' }
        access:
          files: ['**/internal/access/**', '!$test']
          list-mode: lax
          allow: [anbu/server/internal/model]
          deny:
            - { pkg: anbu/server, desc: access imports only model }
        model:
          files: ['**/internal/model/**', '!$test']
          deny:
            - { pkg: anbu/server, desc: model imports no other package of the server }
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [anbu]
