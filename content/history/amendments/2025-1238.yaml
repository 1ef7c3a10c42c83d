decree: 2025-1238
effectiveOn: 2026-01-01
changes:
  - kind: amended
    articleIds:
      RA-59: LEGIARTI000053056180
    fr: >-
      Le délai de prise en charge du lymphome non hodgkinien, dont la leucémie lymphoïde chronique,
      et du myélome multiple dus aux pesticides passe de 10 à 30 ans ; l’exposition minimale reste
      de 10 ans.
    en: >-
      The coverage delay for non-Hodgkin lymphoma, including chronic lymphocytic leukaemia, and
      multiple myeloma caused by pesticides rises from 10 to 30 years; the minimum exposure is still
      10 years.
