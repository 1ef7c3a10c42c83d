# Defects of the official source that could mislead a claimant. Table detail shows them.
RA-46:
  text: >-
    Dans le texte publié par Légifrance, la liste des travaux passe du 7° au 12°. Si votre travail
    n'y figure pas, renseignez-vous auprès de la MSA avant de conclure.
  translations:
    en:
      text: >-
        In the text published by Légifrance, the work list jumps from item 7 to item 12. If your
        work is not listed, ask the MSA before drawing a conclusion.
