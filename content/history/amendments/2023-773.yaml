decree: 2023-773
effectiveOn: 2023-08-14
changes:
  - kind: created
    articleIds:
      RA-47ter: LEGIARTI000047966281
    fr: >-
      Nouveau tableau : le cancer du larynx, la dysplasie de haut grade du larynx et le cancer de
      l’ovaire dus à l’amiante sont couverts après 5 ans d’exposition, avec un délai de prise en
      charge de 40 ans et une liste limitative de travaux.
    en: >-
      New table: laryngeal cancer, high-grade laryngeal dysplasia and ovarian cancer caused by
      asbestos are covered after 5 years of exposure, with a coverage delay of 40 years and a
      limitative list of work.
