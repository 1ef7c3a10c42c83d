# Tables that the codes no longer print. replacedById is set only where an official text names the
# successor; relatedTableId is a table in force on the same subject.
# Sources: Etalab (codes-juridiques-francais; annex to décret n° 55-806 for RA-22bis and RA-31).
- id: RG-25bis
  title: >-
    Affections non pneumoconiotiques dues à l'inhalation de poussières minérales renfermant de la
    silice libre
  createdOn: 1992-12-24
  repealedOn: 2000-03-09
  repealDecree: 2000-214
  relatedTableId: RG-25

- id: RA-9
  title: Intoxication professionnelle par le tétrachlorure de carbone
  repealedOn: 2012-05-07
  repealDecree: 2012-665
  replacedById: RA-21

- id: RA-22bis
  title: >-
    Affections non pneumoconiotiques dues à l'inhalation de poussières minérales renfermant de la
    silice libre
  relatedTableId: RA-22

- id: RA-31
  title: >-
    Maladies engendrées par l'intoxication par le pentachlorphénol, le pentachlorphénate de sodium
    et le laurylpentachlorphénate de sodium
  relatedTableId: RA-13
