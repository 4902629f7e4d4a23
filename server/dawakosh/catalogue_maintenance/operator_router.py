from typing import Annotated
from uuid import UUID

from fastapi import Query, UploadFile

from dawakosh.audit.dependencies import AuditLog
from dawakosh.auth.dependencies import create_operator_router
from dawakosh.catalogue.models import Company
from dawakosh.catalogue.schemas import CompanyOutput
from dawakosh.catalogue.service import get_company
from dawakosh.catalogue_maintenance import service
from dawakosh.catalogue_maintenance.file_parser import CATALOGUE_LIMITS
from dawakosh.catalogue_maintenance.importer import import_catalogue_file
from dawakosh.catalogue_maintenance.schemas import (
    CatalogueImportOutput,
    CompanyInput,
    MedicineInput,
    OperatorMedicineOutput,
)
from dawakosh.core.dependencies import FilterQuery, Now, PageQuery, Transaction
from dawakosh.core.error_responses import declare_errors
from dawakosh.core.request_guards import MULTIPART_OVERHEAD_BYTES
from dawakosh.core.schemas import Page

router = create_operator_router("catalogue")


@router.get("/companies", summary="List companies whose name starts with q")
async def list_companies(
    page_request: PageQuery, session: Transaction, query: FilterQuery = ""
) -> Page[CompanyOutput]:
    return await service.list_companies(session, query, page_request)


@router.post("/companies", summary="Add a company", status_code=201, responses=declare_errors(409))
async def create_company(
    body: CompanyInput, session: Transaction, audit_log: AuditLog
) -> CompanyOutput:
    company = await service.save_company(session, Company(), body)
    audit_log.record_action("company.created", target_id=company.id, details=body.model_dump())
    return CompanyOutput.model_validate(company)


@router.put(
    "/companies/{company_id}",
    summary="Edit a company and its contacts",
    responses=declare_errors(404, 409),
)
async def update_company(
    company_id: UUID, body: CompanyInput, session: Transaction, audit_log: AuditLog
) -> CompanyOutput:
    company = await service.save_company(session, await get_company(session, company_id), body)
    audit_log.record_action("company.updated", target_id=company.id, details=body.model_dump())
    return CompanyOutput.model_validate(company)


@router.get("/medicines", summary="List active and inactive medicines whose name starts with q")
async def list_medicines(
    page_request: PageQuery, session: Transaction, query: FilterQuery = ""
) -> Page[OperatorMedicineOutput]:
    return await service.list_medicines(session, query, page_request)


@router.post("/medicines", summary="Add a medicine", status_code=201, responses=declare_errors(409))
async def create_medicine(
    body: MedicineInput, session: Transaction, now: Now, audit_log: AuditLog
) -> OperatorMedicineOutput:
    medicine = await service.create_medicine(session, body, now)
    details = body.model_dump(mode="json", by_alias=True, exclude_unset=True)
    audit_log.record_action("medicine.created", target_id=medicine.id, details=details)
    return service.build_medicine_output(medicine)


@router.put(
    "/medicines/{medicine_id}",
    summary="Edit or deactivate a medicine",
    responses=declare_errors(404, 409),
)
async def update_medicine(
    medicine_id: UUID, body: MedicineInput, session: Transaction, now: Now, audit_log: AuditLog
) -> OperatorMedicineOutput:
    medicine = await service.update_medicine(session, medicine_id, body, now)
    details = body.model_dump(mode="json", by_alias=True, exclude_unset=True)
    audit_log.record_action("medicine.updated", target_id=medicine.id, details=details)
    return service.build_medicine_output(medicine)


@router.post(
    "/catalogue-imports",
    summary="Import medicines from a CSV, XLSX or XLS file",
    max_body_size=CATALOGUE_LIMITS.max_bytes + MULTIPART_OVERHEAD_BYTES,
)
async def import_catalogue(
    file: UploadFile,
    session: Transaction,
    now: Now,
    audit_log: AuditLog,
    dry_run: Annotated[bool, Query(alias="dryRun", description="Report without saving")] = False,
) -> CatalogueImportOutput:
    """The columns are `name`, `company`, `pack`, `mrp` and `composition`, and optionally `form`,
    `strength`, `schedule`, `active` and `rank`. An absent or empty optional cell keeps the stored
    value; the schedule `none` clears it. The limits are 100 MB and 1,000,000 rows.
    """
    report = await import_catalogue_file(session, await file.read(), now, dry_run=dry_run)
    if not dry_run:
        counts = report.model_dump(by_alias=True, exclude={"errors", "warnings"})
        audit_log.record_action("catalogue.imported", details=counts)
    return report
