decree: 2025-1237
effectiveOn: 2026-01-01
changes:
  - kind: amended
    articleIds:
      RA-58: LEGIARTI000053056186
    fr: >-
      Le délai de prise en charge de la maladie de Parkinson due aux pesticides passe de 7 à 20 ans
      ; l’exposition minimale reste de 10 ans.
    en: >-
      The coverage delay for Parkinson’s disease caused by pesticides rises from 7 to 20 years; the
      minimum exposure is still 10 years.
